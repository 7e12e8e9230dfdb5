import { format } from 'node:util';

let consoleMessages = [];

for (const methodName of ['log', 'warn', 'error']) {
  console[methodName] = (...values) => consoleMessages.push(`console.${methodName}: ${format(...values)}`);
}

afterEach(() => {
  const messages = consoleMessages;
  consoleMessages = [];
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
