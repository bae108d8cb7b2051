import { SetMetadata } from '@nestjs/common';

export const ALLOWED_ROLES = Symbol('allowed roles');

// Names who may call a route: 'anyone', or the roles that may, such as 'customer' and 'owner'.
// A handler's mark replaces its controller's. AuthGuard refuses a route that has neither.
export const Allow = (...roles) => SetMetadata(ALLOWED_ROLES, roles);
