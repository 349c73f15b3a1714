/** Runs the interpreter of the server's virtual environment with the development settings. */
import { getPythonPath, loadEnvironment, runCommand } from './environment';

loadEnvironment();
runCommand(getPythonPath(), process.argv.slice(2));
