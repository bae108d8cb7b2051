import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { HiddenAuthor } from './hidden-author.entity.js';

// The authors whom a reader chose to hide when reporting one of their reviews.
@Injectable()
@Dependencies(getRepositoryToken(HiddenAuthor))
export class HiddenAuthorsService {
  constructor(hiddenAuthors) {
    this.hiddenAuthors = hiddenAuthors;
  }

  async findAll(readerId) {
    const rows = await this.hiddenAuthors.find({
      where: { readerId },
      relations: { author: true },
      order: { author: { displayName: 'ASC' } },
    });
    return rows.map(({ author }) => ({ id: author.id, displayName: author.displayName }));
  }

  async remove(readerId, authorId) {
    await this.hiddenAuthors.delete({ readerId, authorId });
  }
}
