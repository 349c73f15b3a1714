import { setMaxListeners } from 'node:events';

// Every store of an account listens to one abort signal, which exceeds Node's warning threshold.
setMaxListeners(100);
