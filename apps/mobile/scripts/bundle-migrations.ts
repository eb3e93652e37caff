import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

// The app cannot read the `migrations` directory at run time, so it imports the statements as JSON.
const migrations = readMigrationFiles({ migrationsFolder: 'migrations' }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync('src/database/migrations.generated.json', `${JSON.stringify(migrations, null, 2)}\n`);
