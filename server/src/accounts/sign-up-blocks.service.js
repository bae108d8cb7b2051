import { secondsUntil } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { In, LessThan, MoreThan } from 'typeorm';
import { AppError } from '../common/errors.js';
import { KeyedHasher } from '../common/keyed-hasher.js';
import { SignUpBlock } from './sign-up-block.entity.js';

// Stops a customer from resetting the 6-hour rule by deleting the account and signing up again.
@Injectable()
@Dependencies(getRepositoryToken(SignUpBlock), KeyedHasher)
export class SignUpBlocksService {
  constructor(blocks, hasher) {
    this.blocks = blocks;
    this.hasher = hasher;
  }

  async block(manager, { role, mailbox }, expiresAt) {
    const addressHash = this.hash(role, mailbox);
    const longerBlock = { addressHash, expiresAt: MoreThan(expiresAt) };
    if (await manager.existsBy(SignUpBlock, longerBlock)) return;
    await manager.upsert(SignUpBlock, { addressHash, expiresAt }, ['addressHash']);
  }

  async refuseIfBlocked(manager, { role, mailbox, address }) {
    const block = await manager.findOneBy(SignUpBlock, {
      // A block stored by 1.0 names the address, and a hash can't be migrated.
      addressHash: In([this.hash(role, mailbox), this.hash(role, address)]),
      expiresAt: MoreThan(new Date()),
    });
    if (!block) return;

    throw new AppError('RECENTLY_DELETED', 'This account was deleted soon after a visit.', {
      remainingSeconds: secondsUntil(block.expiresAt),
    });
  }

  async deleteExpired() {
    await this.blocks.delete({ expiresAt: LessThan(new Date()) });
  }

  hash(role, address) {
    return this.hasher.hash('deleted', role, address);
  }
}
