export { ProjectThumbnail } from './ProjectThumbnail';
export { renderPicture } from './renderPicture';
