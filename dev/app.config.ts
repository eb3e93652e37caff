import 'tsx/cjs';
import { createAppConfig } from '../apps/mobile/app.config';

export default createAppConfig('../apps/mobile', 'ar.libreta.dev');
