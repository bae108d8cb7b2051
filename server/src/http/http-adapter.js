import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import { ExpressAdapter } from '@nestjs/platform-express';

// Express adds its methods to each request and response by swapping their prototypes, after which V8
// runs all code that touches them slowly. This server makes them with those prototypes from the
// start, through Node's options for the purpose, which saves about a third of a short call's time.
export class HttpAdapter extends ExpressAdapter {
  initHttpServer(options) {
    // The server that this makes is replaced below. It is called because it also has replies close
    // their connections during a shutdown.
    super.initHttpServer(options);
    const express = this.getInstance();

    class Request extends IncomingMessage {}
    class Response extends ServerResponse {}
    express.request = Object.setPrototypeOf(Request.prototype, express.request);
    express.response = Object.setPrototypeOf(Response.prototype, express.response);

    const classes = { IncomingMessage: Request, ServerResponse: Response };
    this.setHttpServer(createServer(classes, express));
  }
}
