export { useWalkRecorder } from './use-walk-recorder';
export { useWalksSummary } from './use-walks-summary';
export { WalkDetailScreen } from './walk-detail-screen';
export { WalksScreen } from './walks-screen';
