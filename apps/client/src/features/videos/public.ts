export { useVideos, VideoRow } from './video-row';
