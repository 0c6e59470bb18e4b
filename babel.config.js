module.exports = {
  presets: ["babel-preset-expo"],
  // Drizzle's generated migrations import their SQL files as text.
  plugins: [["inline-import", { extensions: [".sql"] }]],
};
