// npm run phone: the sample world and Expo, for a development build on the same network.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { EXPO_ENV } from './build-web.js';
import { installDependencies } from './lib/install.js';
import { ROOT, stopWith } from './lib/run.js';

const PRIVATE_ADDRESS = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;
const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|bridge|u?tun)/;

const localNetworkAddress = () =>
    Object.entries(networkInterfaces())
        .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
        .flatMap(([, addresses]) => addresses.map(({ address }) => address))
        .find((address) => PRIVATE_ADDRESS.test(address));

const HOST = process.env.HOST || localNetworkAddress();
if (!HOST) stopWith('No local network found. Set HOST to the address that your phone can reach.');

installDependencies();
const { runCommand } = await import('../server/src/commands/failures.js');
const { serveSampleWorld } = await import('../server/src/commands/sampleWorld.js');

await runCommand(async () => {
    const { address, sampleKey } = await serveSampleWorld({ ...process.env, HOST });
    console.log(`\nThe Expert Market sample world is ready at ${address}`);
    console.log(
        `In your development build, open the Expo server on ${HOST}. See docs/phone-builds.md.\n`,
    );

    const expoCommand = path.join(ROOT, 'node_modules/expo/bin/cli');
    const args = [expoCommand, 'start', '--dev-client', ...process.argv.slice(2)];
    const expo = spawn(process.execPath, args, {
        cwd: path.join(ROOT, 'mobile'),
        stdio: 'inherit',
        env: {
            ...process.env,
            ...EXPO_ENV,
            REACT_NATIVE_PACKAGER_HOSTNAME: HOST,
            EXPO_PUBLIC_API_URL: address,
            EXPO_PUBLIC_SAMPLE_KEY: sampleKey,
        },
    });
    process.on('exit', () => expo.kill());
    expo.on('exit', (code) => process.exit(code ?? 0));
});
