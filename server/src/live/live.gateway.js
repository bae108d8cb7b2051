import { boxCentre, mapWatchSchema } from '@hanip/rules';
import { Dependencies, Logger } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { SubscribeMessage, WebSocketGateway } from '@nestjs/websockets';
import pLimit from 'p-limit';
import { SignInsService } from '../accounts/sign-ins.service.js';
import { Allow } from '../common/access.js';
import { Shop, whereManagedBy } from '../shops/shop.entity.js';

// The map is divided into cells of about 2.2 by 2.8 km in Korea, each with a room.
const CELL_DEGREES = 0.025;
const NEIGHBOURS = [-1, 0, 1];
// After a restart every phone connects at once, and their queries must not fill the database pool.
const HANDSHAKES_AT_ONCE = 4;

const signInRoom = (id) => `sign-in:${id}`;
const userRoom = (id) => `user:${id}`;
const shopRoom = (id) => `shop:${id}`;

// An event only tells a screen what to fetch again, so send it after the change has committed.
@WebSocketGateway({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: 10_000 })
@Dependencies(getRepositoryToken(Shop), SignInsService)
export class LiveGateway {
  logger = new Logger('Live');

  constructor(shops, signIns) {
    this.shops = shops;
    this.signIns = signIns;
  }

  afterInit(server) {
    const inTurn = pLimit(HANDSHAKES_AT_ONCE);
    server.use((socket, next) => inTurn(() => this.authenticate(socket, next)));
    this.sendThrough(server);
  }

  sendThrough(server) {
    this.server = server;
    this.signIns.ended.subscribe((id) => server.in(signInRoom(id)).disconnectSockets(true));
  }

  async authenticate(socket, next) {
    try {
      const { token } = socket.handshake.auth;
      const signIn = typeof token === 'string' && (await this.signIns.findByToken(token));
      const isAllowed = signIn && signIn.role !== 'operator';
      if (isAllowed) socket.data = { signIn, rooms: await this.roomsOf(signIn), cellRooms: [] };
      next(isAllowed ? undefined : new Error('UNAUTHORIZED'));
    } catch (error) {
      this.logger.error(error.stack);
      // A client reconnects by itself after a dropped connection, but not after a refusal.
      socket.conn.close();
    }
  }

  async roomsOf(signIn) {
    const rooms = [signInRoom(signIn.id)];
    // The sockets in an owner's room join each new shop's, which a counter must not hear.
    if (signIn.role !== 'counter') rooms.push(userRoom(signIn.userId));
    if (signIn.role === 'customer') return rooms;

    const shops = await this.shops.findBy(whereManagedBy(signIn));
    return [...rooms, ...shops.map((shop) => shopRoom(shop.id))];
  }

  handleConnection(socket) {
    socket.join(socket.data.rooms);
  }

  // AuthGuard reads only HTTP headers. The socket's token was checked when it connected.
  @Allow('anyone')
  @SubscribeMessage('map:watch')
  watchMap(socket, message) {
    if (socket.data.signIn.role !== 'customer') return { ok: false, code: 'FORBIDDEN' };
    const { data: viewport } = mapWatchSchema.safeParse(message);
    if (!viewport) return { ok: false, code: 'INVALID' };

    for (const room of socket.data.cellRooms) socket.leave(room);
    socket.data.cellRooms = cellRoomsAround(boxCentre(viewport.bbox));
    socket.join(socket.data.cellRooms);
    return { ok: true };
  }

  shopCreated(shop) {
    this.server.in(userRoom(shop.ownerId)).socketsJoin(shopRoom(shop.id));
  }

  shopChanged(shopId) {
    this.server.to(shopRoom(shopId)).emit('shop:changed', { shopId });
  }

  pinChanged({ id: shopId, lat, lng, wasApproved }) {
    // Customers must not learn where a shop is before it is approved.
    if (!wasApproved) return;
    this.server.to(cellRoom({ lat, lng })).emit('offers:changed', { shopId, lat, lng });
  }

  offerChanged(shop) {
    this.pinChanged(shop);
    this.shopChanged(shop.id);
  }

  visitChanged(visit) {
    this.server.to(userRoom(visit.userId)).emit('visits:changed');
    this.shopChanged(visit.shopId);
  }
}

function cellRoom({ lat, lng }, rowsNorth = 0, columnsEast = 0) {
  const row = Math.floor(lat / CELL_DEGREES) + rowsNorth;
  const column = Math.floor(lng / CELL_DEGREES) + columnsEast;
  return `cell:${row}:${column}`;
}

function cellRoomsAround(point) {
  return NEIGHBOURS.flatMap((north) => NEIGHBOURS.map((east) => cellRoom(point, north, east)));
}
