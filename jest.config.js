const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const [untransformed, ...rest] = transformIgnorePatterns;
const common = {
  // These libraries ship as ES modules only.
  transformIgnorePatterns: [
    untransformed.replace("(?!(", "(?!(@noble|@scure|uuid|react-error-boundary|"),
    ...rest,
  ],
  modulePathIgnorePatterns: ["<rootDir>/dist"],
};

const phone = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/phone/*.test.tsx"],
  setupFilesAfterEnv: ["<rootDir>/tests/phone/setup.ts"],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: "node",
      testEnvironment: "<rootDir>/tests/support/environment.js",
      testMatch: ["<rootDir>/**/*.test.ts"],
    },
    phone("ios"),
    phone("android"),
  ],
};
