const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { ROOT_DIRECTORY } = require('./paths');

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const runningProcesses = new Set();
let isInterrupted = false;

/** A failure that the user can fix; runScript prints it as one line. */
class SetupError extends Error {}

/**
 * Starts `command` in its own process group, so that it receives exactly one SIGINT: a second
 * one makes the Firebase CLI exit without its export and leave the Java emulator running.
 */
function startProcess(command, args, { env, stdio = ['ignore', 'inherit', 'inherit'] } = {}) {
    const child = spawn(command, args, {
        cwd: ROOT_DIRECTORY,
        env: { ...process.env, ...env },
        stdio,
        detached: true,
    });
    let isStopping = false;
    const handle = {
        child,
        exitCode: once(child, 'exit').then(([code]) => {
            runningProcesses.delete(handle);
            return code ?? 1;
        }),
        stop() {
            if (runningProcesses.has(handle) && !isStopping) {
                isStopping = true;
                process.kill(-child.pid, 'SIGINT');
            }
            return handle.exitCode;
        },
    };
    runningProcesses.add(handle);
    return handle;
}

async function runProcess(command, args, options) {
    const exitCode = await startProcess(command, args, options).exitCode;
    if (exitCode !== 0) {
        throw new SetupError(`"${command} ${args.join(' ')}" exited with code ${exitCode}.`);
    }
}

function stopProcesses() {
    return Promise.all([...runningProcesses].map((handle) => handle.stop()));
}

async function handleStopSignal() {
    if (!isInterrupted) {
        console.log('\nStopping. The emulators can take a minute if a function is starting.');
    }
    isInterrupted = true;
    await stopProcesses();
    process.exit(130);
}

/** Runs `main`, then stops every started process and exits, also after an error or a signal. */
async function runScript(main) {
    STOP_SIGNALS.forEach((signal) => process.on(signal, handleStopSignal));
    try {
        await main();
    } catch (error) {
        if (!isInterrupted) {
            console.error(error instanceof SetupError ? error.message : error);
        }
        process.exitCode = 1;
    }
    await stopProcesses();
    process.exit();
}

module.exports = { SetupError, runProcess, runScript, startProcess };
