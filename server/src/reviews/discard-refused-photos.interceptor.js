import { idField } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { catchError } from 'rxjs';
import { Any } from 'typeorm';
import { AppError } from '../common/errors.js';
import { PhotosService } from '../media/photos.service.js';

// An interceptor, because a review that fails validation never reaches the service.
@Injectable()
@Dependencies(PhotosService)
export class DiscardRefusedPhotos {
  constructor(photos) {
    this.photos = photos;
  }

  intercept(context, next) {
    const request = context.switchToHttp().getRequest();
    return next.handle().pipe(
      catchError(async (error) => {
        if (error instanceof AppError) await this.discardNamedIn(request);
        throw error;
      }),
    );
  }

  async discardNamedIn({ body, signIn }) {
    if (!Array.isArray(body?.photoKeys)) return;
    const keys = body.photoKeys.filter((key) => idField.safeParse(key).success);
    await this.photos.discardUnattached({ key: Any(keys), uploaderId: signIn.userId });
  }
}
