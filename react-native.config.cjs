// Without this, `react-native run-ios` builds a fresh clone with no pods.
module.exports = { project: { ios: { automaticPodsInstallation: true } } };
