// Bundles echarts into the self-contained HTML page that the chart's web view shows.
import { writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';

const { outputFiles } = buildSync({
  entryPoints: ['src/ui/chart/page.js'],
  bundle: true,
  minify: true,
  target: 'es2017',
  write: false,
});

const html = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'">
<body style="margin:0;overflow:hidden"><div id="chart" style="width:100vw;height:100vh"></div>
<script>${outputFiles[0].text}</script>`;

writeFileSync('src/ui/chart/page.generated.json', JSON.stringify({ html }));
