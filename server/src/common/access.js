import { SetMetadata } from '@nestjs/common';

// A route with none of these marks is open to any signed-in account.
export const ACCESS = Symbol('access');

export const Public = () => SetMetadata(ACCESS, 'public');
export const ForCustomers = () => SetMetadata(ACCESS, 'customer');
export const ForOwners = () => SetMetadata(ACCESS, 'owner');
