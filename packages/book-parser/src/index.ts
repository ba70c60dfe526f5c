export * from './bookContent';
