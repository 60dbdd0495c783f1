export { connect as openDatabase } from './sqlite';
