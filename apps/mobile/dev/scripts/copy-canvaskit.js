const { cpSync } = require('node:fs');

for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  cpSync(require.resolve(`canvaskit-wasm/bin/full/${fileName}`), `public/${fileName}`);
}
