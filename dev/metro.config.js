module.exports = require('@libreta/mobile/create-metro-config')(__dirname);
