module.exports = {
  presets: ["babel-preset-expo"],
  // Migrations, illustrations and the font licence are imported as strings.
  plugins: [["inline-import", { extensions: [".sql", ".svg", ".txt"] }]],
};
