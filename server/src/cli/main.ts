import { createApp } from '../app';
import { readConfig } from '../config';

const config = readConfig(process.env);
const app = await createApp(config);
console.log(`Golf Scorecard Trips is at ${await app.listen({ host: '127.0.0.1', port: config.PORT })}`);
