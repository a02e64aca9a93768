// A downloaded course is served over plain HTTP from 127.0.0.1, which Android forbids unless told.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import plugins from 'expo/config-plugins.js';

const NAME = 'network_security_config';
const RULES = {
  main: '<domain-config cleartextTrafficPermitted="true"><domain includeSubdomains="false">127.0.0.1</domain></domain-config>',
  // A development build loads its code from Metro, over plain HTTP on the local network.
  debug: '<base-config cleartextTrafficPermitted="true" />',
};

async function writeRules(config) {
  for (const [variant, rule] of Object.entries(RULES)) {
    const folder = join(config.modRequest.platformProjectRoot, 'app/src', variant, 'res/xml');
    await mkdir(folder, { recursive: true });
    await writeFile(
      join(folder, `${NAME}.xml`),
      `<network-security-config>${rule}</network-security-config>\n`,
    );
  }
  return config;
}

function nameRules(config) {
  const application = plugins.AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:networkSecurityConfig'] = `@xml/${NAME}`;
  return config;
}

export default function withLoopbackCleartext(config) {
  return plugins.withAndroidManifest(
    plugins.withDangerousMod(config, ['android', writeRules]),
    nameRules,
  );
}
