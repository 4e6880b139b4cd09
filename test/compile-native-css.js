const { execFileSync } = require('node:child_process')

/** Runs Tailwind as Metro does for a phone, once per test run. The workers inherit the result. */
module.exports = function compileNativeCss() {
  process.env.NATIVE_CSS = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
    { env: { ...process.env, NATIVEWIND_OS: 'ios' }, encoding: 'utf8', stdio: 'pipe' },
  )
}
