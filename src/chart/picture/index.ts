export { ProjectThumbnail } from './ProjectThumbnail';
export { renderPicture, type Picture, type PictureOptions } from './renderPicture';
