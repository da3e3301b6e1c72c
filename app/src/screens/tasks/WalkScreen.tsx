export { WalkTest as default } from '../../components/walk/WalkTest';
