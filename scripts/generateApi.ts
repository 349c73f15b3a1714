/** Writes the OpenAPI file and the app's API types. With --check, fails if either is stale. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { getPythonPath, loadEnvironment } from './environment';

async function generateFiles(): Promise<Record<string, string>> {
  const {
    default: generateTypes,
    astToString,
    COMMENT_HEADER,
  } = await import('openapi-typescript');
  const schema = execFileSync(getPythonPath(), ['-m', 'dev.server', 'openapi'], {
    encoding: 'utf8',
  });
  return {
    'server/openapi.json': schema,
    'src/data/api/schema.generated.ts': COMMENT_HEADER + astToString(await generateTypes(schema)),
  };
}

async function main(): Promise<void> {
  loadEnvironment();
  for (const [filePath, content] of Object.entries(await generateFiles())) {
    if (!process.argv.includes('--check')) {
      writeFileSync(filePath, content);
    } else if (readFileSync(filePath, 'utf8') !== content) {
      console.error(`${filePath} is stale. Run: npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

void main();
