// The first problem of each field, as a form would show it: { email: 'invalidEmail' }.
export function problemsWith(schema, input) {
  const problems = {};
  for (const { path, message } of schema.safeParse(input).error?.issues ?? []) {
    problems[path.join('.')] ??= message;
  }
  return problems;
}
