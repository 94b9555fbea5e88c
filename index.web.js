import './dev/main';
