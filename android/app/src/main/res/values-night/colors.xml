<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#8FBDE8</color>
    <color name="launch_background">#0B3A66</color>
</resources>
