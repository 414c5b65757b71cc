/** Everything that a user can do or see. Each export takes the core first; those made by `reading` are reads. */
export * from './access/status';
export { loadSubscriptionPlans, purchase, restorePurchases } from './access/subscription';
export * from './genres/genres';
export * from './genres/tags';
export * from './items/browse';
export { deleteItems, undoDeletion } from './items/delete';
export * from './items/edit';
export { loadImage, readImageUri } from './items/images';
export * from './organize';
export * from './places';
export * from './plans';
export * from './samples';
export * from './saving/receipt';
export * from './saving/save';
export * from './saving/waiting';
export * from './settings';
export * from './transfer';
