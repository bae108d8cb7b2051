const ID = /[0-9a-f-]{36}/g;

// Shows a test what was asked, and lets it break the replies. A call goes by a name such as
// 'GET /shops/:id', and stays broken until it is mended.
export class Traffic {
  requests = [];
  faults = new Map();
  heldReplies = [];

  middleware = (request, response, next) => {
    const call = `${request.method} ${request.path.replace(ID, ':id')}`;
    const { query, body, headers } = request;
    const seen = { call, query, body, headers, wasCutOff: false };
    this.requests.push(seen);
    response.on('close', () => (seen.wasCutOff = !response.writableEnded));

    const fault = this.faults.get(call);
    return fault ? fault(response, next) : next();
  };

  to(call) {
    return this.requests.filter((request) => request.call === call);
  }

  forget() {
    this.requests = [];
  }

  // The server refuses, and does nothing.
  fail(call, { status = 503, code = 'UNAVAILABLE', ...details } = {}) {
    this.faults.set(call, (response) => {
      response.status(status).json({ code, message: code, ...details });
    });
  }

  // The server does what it is asked, but its reply is lost.
  drop(call) {
    this.faults.set(call, (response, next) => {
      response.end = () => response.destroy();
      next();
    });
  }

  // The server does what it is asked, but its reply waits for release().
  hold(call) {
    this.faults.set(call, (response, next) => {
      const end = response.end.bind(response);
      response.end = (...reply) => this.heldReplies.push(() => end(...reply));
      next();
    });
  }

  release() {
    this.heldReplies.splice(0).forEach((send) => send());
  }

  mend(call) {
    this.faults.delete(call);
  }
}
