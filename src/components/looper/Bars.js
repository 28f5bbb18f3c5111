export { default as Bars } from './SkiaBars.js';
