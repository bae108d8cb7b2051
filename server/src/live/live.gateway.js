import { boxCentre, mapWatchSchema } from '@hanip/rules';
import { Dependencies, Logger } from '@nestjs/common';
import { SubscribeMessage, WebSocketGateway } from '@nestjs/websockets';
import { SignInsService } from '../accounts/sign-ins.service.js';
import { Allow } from '../common/access.js';
import { cellRoom, cellRoomsAround, signInRoom, userRoom } from './rooms.js';

// Events carry no data: they only tell a screen what to fetch again. Send them after the commit.
@WebSocketGateway({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: 10_000 })
@Dependencies(SignInsService)
export class LiveGateway {
  logger = new Logger('Live');

  constructor(signIns) {
    this.signIns = signIns;
  }

  afterInit(server) {
    this.server = server;
    server.use((socket, next) => this.admit(socket, next));
    this.signIns.ended.subscribe((id) => server.in(signInRoom(id)).disconnectSockets(true));
  }

  async admit(socket, next) {
    try {
      const { token } = socket.handshake.auth;
      socket.data.signIn = typeof token === 'string' && (await this.signIns.findByToken(token));
      next(socket.data.signIn ? undefined : new Error('UNAUTHORIZED'));
    } catch (error) {
      this.logger.error(error.stack);
      // A client reconnects by itself after a dropped connection, but not after a refusal.
      socket.conn.close();
    }
  }

  handleConnection(socket) {
    const { id, userId } = socket.data.signIn;
    socket.data.cellRooms = [];
    socket.join([signInRoom(id), userRoom(userId)]);
  }

  // The guard has nothing to check here, since admit() saw the socket's token.
  @Allow('anyone')
  @SubscribeMessage('map:watch')
  watchMap(socket, message) {
    if (socket.data.signIn.role !== 'customer') return { ok: false, code: 'FORBIDDEN' };
    const { data: view } = mapWatchSchema.safeParse(message);
    if (!view) return { ok: false, code: 'INVALID' };

    for (const room of socket.data.cellRooms) socket.leave(room);
    socket.data.cellRooms = cellRoomsAround(boxCentre(view.bbox));
    socket.join(socket.data.cellRooms);
    return { ok: true };
  }

  shopChanged(shop) {
    this.server.to(userRoom(shop.ownerId)).emit('shop:changed', { shopId: shop.id });
  }

  pinChanged(position) {
    this.server.to(cellRoom(position)).emit('offers:changed');
  }

  offerChanged(shop) {
    this.pinChanged(shop);
    this.shopChanged(shop);
  }

  visitChanged(visit, shop) {
    this.server.to(userRoom(visit.userId)).emit('visits:changed');
    this.shopChanged(shop);
  }
}
