// A mail server for trying the production build: SMTP_URL=smtp://127.0.0.1:1025
import { printMail, startMailServer } from './mail-server';

const { url } = await startMailServer(printMail, 1025);
console.log(`Printing the mail that is sent to ${url}`);
