// Stands in for global.css: classes mean nothing without Metro.
