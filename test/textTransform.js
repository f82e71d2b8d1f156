/** Exports a file's text, as the inline-import plugin of babel.config.js does in a bundle. */
module.exports = {
  process: (text) => ({ code: `module.exports = ${JSON.stringify(text)};` }),
};
