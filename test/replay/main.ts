import {readFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';
import {type HandLine, replayHand} from './replayHand';
import {replayShowdown, type ShowdownLine} from './replayShowdown';

const MAX_PRINTED_FAILURES = 20;

let passedCount = 0;
let failedCount = 0;

function reportFailure(location: string, error: unknown): void {
  failedCount += 1;
  if (failedCount <= MAX_PRINTED_FAILURES) {
    console.error(`${location}: ${error instanceof Error ? error.message : error}`);
  }
}

function replayLine(text: string, location: string): void {
  let line: HandLine | ShowdownLine | undefined;
  try {
    line = JSON.parse(text) as HandLine | ShowdownLine;
    if ('actions' in line) {
      replayHand(line);
    } else {
      replayShowdown(line);
    }
    passedCount += 1;
  } catch (error) {
    reportFailure(line?.id ? `${location} (${line.id})` : location, error);
  }
}

function replayFile(path: string): void {
  try {
    const bytes = readFileSync(path);
    const lines = (path.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString().split('\n');
    for (const [index, text] of lines.entries()) {
      if (text.trim() !== '') {
        replayLine(text.trim(), `${path}:${index + 1}`);
      }
    }
  } catch (error) {
    reportFailure(path, error);
  }
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run replay -- FILE...  (JSON Lines, plain or .gz)');
  process.exit(2);
}
paths.forEach(replayFile);
console.log(`${passedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount > 0 ? 1 : 0;
