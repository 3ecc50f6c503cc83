export { EnablePush } from './enable-push';
