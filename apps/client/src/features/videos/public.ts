export { useVideos } from './queries';
export { Thumbnail } from './thumbnail';
export { VideoPicker } from './video-picker';
