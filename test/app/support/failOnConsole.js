import { format } from 'node:util';

const complaints = [];

// Kept for the end of the test, since the code that complains would catch an error thrown here.
function keepComplaint(...parts) {
  complaints.push(new Error(`The console got a warning or an error: ${format(...parts)}`));
}

function failOnComplaint() {
  const [first] = complaints.splice(0);
  if (first) throw first;
}

console.warn = keepComplaint;
console.error = keepComplaint;
afterEach(failOnComplaint);
afterAll(failOnComplaint);
