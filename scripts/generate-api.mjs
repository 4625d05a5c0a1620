// Writes server/openapi.json and src/api/schema.d.ts. With --check, fails if either is outdated.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import openapiTypeScript, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const document = execFileSync(
  'poetry',
  ['-C', 'server', 'run', 'python', '-m', 'dev.export_openapi'],
  { encoding: 'utf8', maxBuffer: Infinity },
);
const types = await openapiTypeScript(document, { defaultNonNullable: false });
const contentsByPath = {
  'server/openapi.json': document,
  'src/api/schema.d.ts': COMMENT_HEADER + astToString(types),
};

for (const [path, contents] of Object.entries(contentsByPath)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, contents);
  } else if (readFileSync(path, 'utf8') !== contents) {
    console.error(`${path} is outdated. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
