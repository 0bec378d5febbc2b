import type { WebPageProps } from './web-page';

export function WebPage({ url, title, height }: WebPageProps) {
  return <iframe src={url} title={title} style={{ height, border: 0 }} />;
}
