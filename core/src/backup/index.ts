export {formatBackup, type Backup} from './backupFormat';
