<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#085CA7</color>
    <color name="launch_background">#085CA7</color>
    <color name="ic_launcher_background">#FFFFFF</color>
</resources>
