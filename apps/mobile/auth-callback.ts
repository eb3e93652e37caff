import { maybeCompleteAuthSession } from 'expo-web-browser';

// The script of the page to which Google redirects the sign-in popup. It hands the URL to the opener.
maybeCompleteAuthSession();
