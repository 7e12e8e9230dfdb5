import { configure } from 'arktype/config';

// Hermes interprets generated validators, so compiling them would only add start-up time.
configure({ jitless: true });
