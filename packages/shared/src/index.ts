export * from './cards/fields';
export * from './language';
export * from './limits';
export * from './text';
export * from './validationMessages';
