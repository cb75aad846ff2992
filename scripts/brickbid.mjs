// Sets up whatever is missing, then becomes the `brickbid` command, so that its arguments and signals are ours.
import { build } from './lib/build.mjs';

// npm passes a signal only to the shell that it started, and some shells then exit without passing it on.
const shell = process.ppid;
const orphanCheck = setInterval(() => {
  if (process.ppid === shell) return;
  clearInterval(orphanCheck);
  process.kill(process.pid, 'SIGTERM');
}, 500).unref();

await build();
await import('../dist/brickbid.js');
