class Refusal extends Error {
  constructor(status, body) {
    super(body.code);
    Object.assign(this, { status, body });
  }
}

// Screens word a refusal from its code, so the code does as its message too.
export function refuse(status, code, details) {
  throw new Refusal(status, { code, message: code, ...details });
}

export function unauthorized() {
  refuse(401, 'UNAUTHORIZED');
}

export function notFound() {
  refuse(404, 'NOT_FOUND');
}

export function findById(rows, id) {
  return rows.find((row) => row.id === id) ?? notFound();
}

export function parse(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;

  const fields = {};
  for (const { path, message } of error.issues) fields[path.join('.')] ??= message;
  return refuse(400, 'INVALID', { fields });
}

export function sendRefusal(error, _request, response, next) {
  if (!(error instanceof Refusal)) return next(error);
  return response.status(error.status).json(error.body);
}
