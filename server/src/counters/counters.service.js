import { CODE_LIFETIME_MINUTES, MAX_COUNTERS, MINUTE_MS, timeAfter } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { Any, DataSource, MoreThan } from 'typeorm';
import { SignInsService } from '../accounts/sign-ins.service.js';
import { limitReached, notFound, unauthorized } from '../common/errors.js';
import { KeyedHasher } from '../common/keyed-hasher.js';
import { randomSecret } from '../common/random.js';
import { LiveGateway } from '../live/live.gateway.js';
import { Counter } from './counter.entity.js';

// Too long to guess, so wrong codes need no limit.
const PAIRING_CODE_BYTES = 18;

@Injectable()
@Dependencies(DataSource, SignInsService, KeyedHasher, LiveGateway)
export class CountersService {
  constructor(database, signIns, hasher, live) {
    this.database = database;
    this.signIns = signIns;
    this.hasher = hasher;
    this.live = live;
  }

  async findAll(shopId) {
    const counters = await findUnexpired(this.database.manager, { signIn: { shopId } });
    return counters.map(presentCounter);
  }

  // A code isn't stored, so a retry can't be given the first try's. It replaces that counter.
  async create(ownerSignIn, shopId, { name, requestId }) {
    const pairingCode = randomSecret(PAIRING_CODE_BYTES);
    const pairingCodeHash = this.hasher.hash('pairing', pairingCode);
    const expiresAt = timeAfter(new Date(), CODE_LIFETIME_MINUTES * MINUTE_MS);

    const { id, replacedIds } = await this.database.transaction(async (manager) => {
      const signInId = await this.signIns.reserve(manager, ownerSignIn, { shopId, expiresAt });
      const counters = await findUnexpired(manager, { signIn: { shopId } });
      const earlier = counters.filter(
        (counter) => counter.requestId === requestId && !isPaired(counter),
      );
      const otherCount = counters.length - earlier.length;
      if (otherCount >= MAX_COUNTERS) throw limitReached(MAX_COUNTERS, 'counters');
      await manager.insert(Counter, { signInId, name, pairingCodeHash, requestId });
      return { id: signInId, replacedIds: earlier.map((counter) => counter.signInId) };
    });
    await this.signIns.end({ id: Any(replacedIds) });
    this.live.shopChanged(shopId);
    return { id, pairingCode };
  }

  async pair(pairingCode) {
    const where = { pairingCodeHash: this.hasher.hash('pairing', pairingCode) };

    const paired = await this.database.transaction(async (manager) => {
      const [counter] = await findUnexpired(manager, where);
      if (!counter) throw unusableCode();
      const token = await this.signIns.issueToken(manager, counter.signInId);
      // Of two devices that send the code at once, only one finds it still unused here.
      const { affected } = await manager.update(Counter, where, { pairingCodeHash: null });
      if (affected === 0) throw unusableCode();
      return { token, counter: { name: counter.name, shopId: counter.signIn.shopId } };
    });
    this.live.shopChanged(paired.counter.shopId);
    return paired;
  }

  async remove(shopId, id) {
    const where = { signIn: { id, shopId } };
    if (!(await this.database.manager.existsBy(Counter, where))) throw notFound();
    await this.signIns.end({ id });
    this.live.shopChanged(shopId);
  }
}

function findUnexpired(manager, { signIn, ...where }) {
  return manager.find(Counter, {
    where: { ...where, signIn: { ...signIn, expiresAt: MoreThan(new Date()) } },
    relations: { signIn: true },
    order: { createdAt: 'ASC' },
  });
}

function isPaired(counter) {
  return counter.pairingCodeHash === null;
}

function presentCounter(counter) {
  const { signIn, name, createdAt } = counter;
  return { id: signIn.id, name, paired: isPaired(counter), createdAt, expiresAt: signIn.expiresAt };
}

function unusableCode() {
  return unauthorized('That pairing code is wrong, used or expired.');
}
