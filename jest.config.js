module.exports = {
  projects: [
    {
      displayName: 'emissions',
      roots: ['<rootDir>/packages'],
      transform: {
        '\\.ts$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
    },
  ],
}
