export { SvgRouteLayer as RouteLayer } from './svg-route-layer';
