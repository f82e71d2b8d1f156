module.exports = {
  presets: ["babel-preset-expo"],
  // Migrations and illustrations are imported as strings.
  plugins: [["inline-import", { extensions: [".sql", ".svg"] }]],
};
